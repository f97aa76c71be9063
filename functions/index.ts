export * from './calls';
export * from './chat';
export * from './media';
export * from './menu';
export * from './people';
export * from './quotes';
export * from './reports';
export * from './samples';
