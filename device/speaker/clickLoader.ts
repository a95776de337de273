import { Asset } from 'expo-asset';

import type { Clicks, Pcm } from '@/rules/audio/types';
import { decodeWav } from '@/rules/audio/wav';

/** Creates `Speaker.loadClicks` from the platform's file reader. A successful load is cached. */
export function createClickLoader(readBytes: (uri: string) => Promise<Uint8Array>): () => Promise<Clicks> {
  let clicks: Clicks | undefined;

  async function loadClick(assetModule: number): Promise<Pcm> {
    const [asset] = await Asset.loadAsync(assetModule);
    return decodeWav(await readBytes(asset.localUri ?? asset.uri));
  }

  return async () => {
    clicks ??= {
      accent: await loadClick(require('@/assets/sounds/accent.wav')),
      beat: await loadClick(require('@/assets/sounds/beat.wav')),
    };
    return clicks;
  };
}
