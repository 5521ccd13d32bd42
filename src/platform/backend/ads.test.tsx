import { render } from '@testing-library/react-native';

import { SAMPLE_AD } from '../../../dev/fakes/fake-ads';
import { FakeClock } from '../../../test/fakes/fake-clock';
import { FakeVideoPlayer } from '../../../test/fakes/fake-video-player';
import { createAds } from './ads';
import { createBackendClient } from './backend-client';

test('draws the player without the controls that could seek to the reward', () => {
  const clock = new FakeClock();
  const player = new FakeVideoPlayer();
  const VideoView = jest.fn((_props: object) => null);
  const ads = createAds({
    video: { createVideoPlayer: () => player, VideoView },
    linking: { openURL: jest.fn() },
    backend: createBackendClient('https://backend.example', clock),
    clock,
  });
  const { Video } = ads.show(SAMPLE_AD, {
    onReward: jest.fn(),
    onFail: jest.fn(),
    onProgress: jest.fn(),
  });

  render(<Video />);

  expect(VideoView.mock.lastCall?.[0]).toMatchObject({ player, nativeControls: false });
});
