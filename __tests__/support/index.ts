export * from './apiStub';
export * from './fakeServices';
export * from './members';
export * from './render';
