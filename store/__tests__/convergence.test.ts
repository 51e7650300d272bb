import { HOUSEHOLDS } from '@/testing/households';
import { playSyncHistory } from '@/testing/syncHistory';

test.each(Object.keys(HOUSEHOLDS))('three devices converge through the %s store', async (kind) => {
  for (let seed = 1; seed <= 40; seed += 1) {
    await expect(playSyncHistory(HOUSEHOLDS[kind](), seed)).resolves.toBeUndefined();
  }
});
