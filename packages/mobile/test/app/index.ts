// `renderApp` comes first, because it mocks libraries before they load.
export * from './renderApp';
export * from './actions';
export * from './queries';
