const BUBBLE = 'max-w-[85%] rounded-2xl border';

export const BUBBLE_LOOK = {
  own: `${BUBBLE} self-end rounded-br-md border-edge bg-tint`,
  failed: `${BUBBLE} self-end rounded-br-md border-bad-edge bg-bad-fill`,
  others: `${BUBBLE} self-start rounded-bl-md border-hairline bg-surface`,
};
