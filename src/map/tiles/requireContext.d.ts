declare namespace NodeJS {
  interface Require {
    /** Metro's `require.context`, enabled by `unstable_allowRequireContext`. */
    context(
      directory: string,
      isRecursive: boolean,
      pattern: RegExp,
    ): <Module>(path: string) => Module;
  }
}
