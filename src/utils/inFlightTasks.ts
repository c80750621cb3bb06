interface InFlightTasks<Result> {
  getTask: (key: string) => Promise<Result> | undefined;
  /** Starts `task` unless one with the same key is running, whose result is then shared. */
  runTask: (key: string, task: () => Promise<Result>) => Promise<Result>;
}

export function createInFlightTasks<Result>(): InFlightTasks<Result> {
  const tasks = new Map<string, Promise<Result>>();
  return {
    getTask: (key) => tasks.get(key),
    runTask(key, task) {
      const running = tasks.get(key) ?? task().finally(() => tasks.delete(key));
      tasks.set(key, running);
      return running;
    },
  };
}
