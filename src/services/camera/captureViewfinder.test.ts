import { captureViewfinder } from './captureViewfinder';

const VIEWFINDER = {
  x: 50,
  y: 200,
  size: 300,
  viewWidth: 400,
  viewHeight: 800,
};

/** Mocks VisionCamera's photo output and nitro-image's images, and records the calls to them. */
function setUpCapture({
  photoWidth = 1200,
  photoHeight = 1600,
  pixelFormat = 'BGRA',
  encodeImage = async () => ({
    buffer: Uint8Array.of(0xff, 0xd8, 0xff).buffer,
  }),
} = {}) {
  const operations: string[] = [];
  const liveResources = new Set();

  function createResource(members: object) {
    liveResources.add(members);
    return { ...members, dispose: () => liveResources.delete(members) };
  }

  function createImage(width: number, height: number) {
    return createResource({
      width,
      height,
      async resizeAsync(newWidth, newHeight) {
        operations.push(`resize ${newWidth}x${newHeight}`);
        return createImage(newWidth, newHeight);
      },
      async cropAsync(startX, startY, endX, endY) {
        operations.push(`crop ${startX},${startY} to ${endX},${endY}`);
        return createImage(endX - startX, endY - startY);
      },
      async toRawPixelDataAsync() {
        const { buffer } = new Uint8Array(width * height * 4).map(
          (_byte, index) => [10, 20, 30, 255][index % 4],
        );
        return { width, height, buffer, pixelFormat };
      },
      toEncodedImageDataAsync: encodeImage,
    });
  }

  const photoOutput: any = {
    capturePhoto: jest.fn(async () =>
      createResource({
        toImageAsync: async () => createImage(photoWidth, photoHeight),
      }),
    ),
  };
  const capturePhoto = () => captureViewfinder(photoOutput, VIEWFINDER, 0);
  return { capturePhoto, photoOutput, operations, liveResources };
}

describe('captureViewfinder', () => {
  it('captures in memory without flash or sound', async () => {
    const { capturePhoto, photoOutput } = setUpCapture();

    await capturePhoto();

    expect(photoOutput.capturePhoto).toHaveBeenCalledWith(
      { flashMode: 'off', enableShutterSound: false },
      {},
    );
  });

  it('returns RGB pixels at the input size of the model', async () => {
    const { image } = await setUpCapture().capturePhoto();

    expect([image.width, image.height]).toEqual([224, 224]);
    expect([...image.pixels.slice(-3)]).toEqual([30, 20, 10]);
  });

  it('returns the frozen frame as a data URI', async () => {
    const { previewUriPromise } = await setUpCapture().capturePhoto();

    expect(await previewUriPromise).toBe('data:image/jpeg;base64,/9j/');
  });

  it('returns the pixels before the frozen frame is encoded', async () => {
    const { capturePhoto } = setUpCapture({
      encodeImage: () => new Promise(() => {}),
    });

    const { image } = await capturePhoto();

    expect(image.pixels).toHaveLength(224 * 224 * 3);
  });

  it('frees nothing while the frozen frame is encoded', async () => {
    const { capturePhoto, liveResources } = setUpCapture({
      encodeImage: () => new Promise(() => {}),
    });

    await capturePhoto();

    expect(liveResources.size).toBe(6);
  });

  it('resizes before cropping, which applies the orientation on iOS', async () => {
    const { capturePhoto, operations } = setUpCapture();

    await capturePhoto();

    expect(operations.slice(0, 2)).toEqual([
      'resize 1200x1600',
      'crop 300,400 to 900,1000',
    ]);
  });

  it('shrinks a large photo by at most half in each step', async () => {
    const { capturePhoto, operations } = setUpCapture({
      photoWidth: 6000,
      photoHeight: 8000,
    });

    await capturePhoto();

    expect(operations).toEqual([
      'resize 3000x4000',
      'resize 1792x2389',
      'crop 448,597 to 1344,1493',
      'resize 448x448',
      'resize 224x224',
    ]);
  });

  it('frees every native object', async () => {
    const { capturePhoto, liveResources } = setUpCapture();

    const { previewUriPromise } = await capturePhoto();
    await previewUriPromise;

    expect(liveResources.size).toBe(0);
  });

  it('frees every native object after an encoding failure', async () => {
    const { capturePhoto, liveResources } = setUpCapture({
      encodeImage: () => Promise.reject(new Error('out of memory')),
    });

    const { previewUriPromise } = await capturePhoto();
    await expect(previewUriPromise).rejects.toThrow('out of memory');

    expect(liveResources.size).toBe(0);
  });

  it('frees every native object after a failure', async () => {
    const { capturePhoto, liveResources } = setUpCapture({
      pixelFormat: 'unknown',
    });

    await expect(capturePhoto()).rejects.toThrow('pixelFormat');

    expect(liveResources.size).toBe(0);
  });
});
