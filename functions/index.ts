export * from './chat';
export * from './media';
export * from './menu';
export * from './people';
export * from './reports';
export * from './samples';
