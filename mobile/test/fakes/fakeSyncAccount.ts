import { mergeCoins, mergeRuns, mergeSettings } from '@/domain/merge';
import type { EarnedCoin, Run } from '@/domain/run';
import type { Settings } from '@/domain/settings';
import type { components } from '@/sync/apiTypes';
import type { RevisionSubscription, SyncPosition } from '@/sync/syncServices';

import { PAGE_SIZE } from './fakeSyncRequests';

export type Records = { runs: Run[]; coins: EarnedCoin[]; settings: Settings | null };

type Table<Value> = Map<string, { value: Value; revision: number }>;

/** One account of the fake sync server: its records, their revisions and its listeners. */
export class FakeSyncAccount {
  email: string | null = null;
  isEntitled = false;
  readonly listeners = new Set<RevisionSubscription>();
  private generation = 0;
  private revision = 0;
  private readonly runs: Table<Run> = new Map();
  private readonly coins: Table<EarnedCoin> = new Map();
  private readonly settings: Table<Settings> = new Map();

  constructor(public epoch: string) {}

  getPosition(): SyncPosition {
    return { epoch: this.epoch, generation: this.generation, revision: this.revision };
  }

  getRecords(since = 0, through = Infinity): Records {
    const select = <Value>(table: Table<Value>): Value[] =>
      [...table.values()]
        .filter(({ revision }) => revision > since && revision <= through)
        .map(({ value }) => value);
    const [settings = null] = select(this.settings);
    return { runs: select(this.runs), coins: select(this.coins), settings };
  }

  getPage(since: number): components['schemas']['PullResponse'] {
    const revisions = [...this.runs.values(), ...this.coins.values(), ...this.settings.values()]
      .map(({ revision }) => revision)
      .filter((revision) => revision > since)
      .sort((left, right) => left - right);
    const hasMore = revisions.length > PAGE_SIZE;
    const revision = hasMore ? revisions[PAGE_SIZE - 1] : this.revision;
    return { ...this.getPosition(), revision, hasMore, ...this.getRecords(since, revision) };
  }

  mergeRecords({ runs, coins, settings }: Records): void {
    const revisionBefore = this.revision;
    runs.forEach((run) => this.putRecord(this.runs, run.id, run, mergeRuns));
    coins.forEach((coin) => this.putRecord(this.coins, coin.coinId, coin, mergeCoins));
    if (settings && settings.updatedAt > 0) {
      this.putRecord(this.settings, 'settings', settings, mergeSettings);
    }
    if (this.revision !== revisionBefore) {
      this.announcePosition();
    }
  }

  deleteRecords(): void {
    [this.runs, this.coins, this.settings].forEach((table) => table.clear());
    this.generation += 1;
    this.revision += 1;
    this.announcePosition();
  }

  closeListeners(): void {
    const listeners = [...this.listeners];
    this.listeners.clear();
    listeners.forEach((listener) => listener.onClose());
  }

  private announcePosition(): void {
    this.listeners.forEach((listener) => listener.onPosition(this.getPosition()));
  }

  private putRecord<Value>(
    table: Table<Value>,
    key: string,
    incoming: Value,
    merge: (left: Value, right: Value) => Value,
  ): void {
    const stored = table.get(key)?.value;
    const value = stored ? merge(stored, incoming) : incoming;
    if (value !== stored) {
      this.revision += 1;
      table.set(key, { value, revision: this.revision });
    }
  }
}
