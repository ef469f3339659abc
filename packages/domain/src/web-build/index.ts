/** A bundle or asset of the web build whose name holds a hash of its content, so it never changes. */
export const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;
