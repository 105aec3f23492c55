/** The part of AsyncStorage that the app uses. It is excluded from system backups. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The one file that the operating system's backup carries. It never holds health data. */
export interface BackupFile {
  /** Resolves null when the file does not exist. */
  read(): Promise<string | null>;
  /** Replaces the contents atomically. */
  write(contents: string): Promise<void>;
}
