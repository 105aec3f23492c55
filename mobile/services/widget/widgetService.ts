import type { WidgetSnapshot } from '@/widgets/snapshot';

export interface WidgetService {
  /** Resolves once the Home Screen widgets have been handed `snapshot`. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
