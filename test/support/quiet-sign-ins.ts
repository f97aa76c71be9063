// Each report would start a function's process, and write to a profile behind its test's back.
jest.mock('@/services/session/sign-in-report', () => ({ reportSignIn: jest.fn() }));
