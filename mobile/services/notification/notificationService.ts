export type StageNotice = { title: string; body: string; channelName: string; link: string };

export interface NotificationService {
  /** Resolves true when the user allows notifications. */
  requestPermission(): Promise<boolean>;
  showStageNotice(notice: StageNotice): Promise<void>;
}
