import { format } from 'node:util';

const loggedMessages = [];

for (const methodName of ['warn', 'error']) {
  console[methodName] = (...args) => loggedMessages.push(format(...args));
}

afterEach(() => {
  expect(loggedMessages.splice(0)).toEqual([]);
});
