export interface SpeechService {
  /** Queues `text` after any current utterance. Resolves when it has been spoken or stopped. */
  speak(text: string): Promise<void>;
  /** Ends the current utterance and drops the queued ones. */
  stop(): Promise<void>;
}
