import pLimit from 'p-limit';

/**
 * Serializes the tasks that configure the audio session, which the microphone and the speaker share on iOS.
 * Starting a stream makes the session record-only and stopping one deactivates it, so either would silence a
 * player that had started in the meantime.
 */
export const enqueueSessionTask = pLimit(1);
