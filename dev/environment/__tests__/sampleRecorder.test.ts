import { createFakeServices } from '@dev/fakes/fakeServices';

import { createSampleRecorder } from '../sampleRecorder';

const SAMPLE = { ax: 0.5, ay: -1, az: 9.81, gx: 0, gy: 0.25, gz: -2 };

function recordSamples(timesMs: number[]) {
  const services = createFakeServices();
  const onSample = jest.spyOn(services.motionSource, 'onSample');
  const recorder = createSampleRecorder(services);
  recorder.getState().startRecording();
  for (const t of timesMs) onSample.mock.calls[0][0]({ ...SAMPLE, t });
  recorder.getState().stopRecording();
  return { services, recorder };
}

beforeEach(() => jest.useFakeTimers());

it('measures the sample rate by the sensor clock', () => {
  const { recorder } = recordSamples([1000, 1008, 1016]);

  expect(recorder.getState().sampleRateHz).toBe(125);
});

it('shares the samples in the format of the replay command', async () => {
  const { services, recorder } = recordSamples([1000, 1010]);

  await recorder.getState().shareRecording();

  expect(services.files.readCacheFile(services.share.sharedFiles[0].uri)).toBe(
    't,ax,ay,az,gx,gy,gz\n1000,0.5,-1,9.81,0,0.25,-2\n1010,0.5,-1,9.81,0,0.25,-2\n',
  );
});

it('releases the sensors when it stops', () => {
  const { services } = recordSamples([]);

  expect(services.motionSource.getListenerCount()).toBe(0);
});
