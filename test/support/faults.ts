const FILE_METHODS = [
  'appendBase64',
  'copyFile',
  'createDirectory',
  'deleteFile',
  'getFileSize',
  'getFreeBytes',
  'listFiles',
  'moveFile',
  'readBase64',
];

/**
 * Awaits `intercept(callIndex)` before each database and file call, so that it
 * can fail or stall the call. Returns a function that ends the interception.
 */
export function interceptCalls({driver, fileSystem}, intercept) {
  let callIndex = 0;
  const targets = [
    [driver, 'execute'],
    ...FILE_METHODS.map(name => [fileSystem, name]),
  ];
  for (const [target, name] of targets) {
    const original = target[name].bind(target);
    target[name] = async (...args) => {
      await intercept(callIndex++);
      return original(...args);
    };
  }
  return () => targets.forEach(([target, name]) => delete target[name]);
}

export async function countCalls(services, operation) {
  let callCount = 0;
  const stopIntercepting = interceptCalls(services, () => callCount++);
  await operation();
  stopIntercepting();
  return callCount;
}

/** Holds back every call until the returned function is called. */
export function pauseCalls(services) {
  let resumeCalls;
  const pause = new Promise(resolve => (resumeCalls = resolve));
  interceptCalls(services, () => pause);
  return resumeCalls;
}

/** Fails only the call at `failingIndex`. */
export function failCall(services, failingIndex) {
  return interceptCalls(services, callIndex => {
    if (callIndex === failingIndex) {
      throw new Error('disk I/O error');
    }
  });
}

/** Fails the next SQL statement that matches `pattern`, once. */
export function failNextStatement(
  {driver},
  pattern,
  message = 'disk I/O error',
) {
  const execute = driver.execute.bind(driver);
  driver.execute = async (sql, parameters) => {
    if (pattern.test(sql)) {
      delete driver.execute;
      throw new Error(message);
    }
    return execute(sql, parameters);
  };
}
