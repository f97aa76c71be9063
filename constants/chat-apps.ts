/** Android shows the app only the packages that its manifest asks about, so the build reads this too. */
export const CHAT_PACKAGES = { WhatsApp: 'com.whatsapp', 'WhatsApp Business': 'com.whatsapp.w4b' };
