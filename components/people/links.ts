import { router } from 'expo-router';

export const openAccount = (id: string) => router.push(`/staff/account/${id}`);
export const openUser = (id: string) => router.push(`/staff/user/${id}`);
