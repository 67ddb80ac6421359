import { resetCanvas } from './resetCanvas';

/** Draws the webcam on `frame` until `signal` aborts. Resolves once the first image is drawn. */
export async function showWebcam(
  frame: HTMLCanvasElement,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', height: 1080 },
  });
  function stopStream(): void {
    stream.getTracks().forEach(track => track.stop());
  }
  if (signal.aborted) {
    stopStream();
    return;
  }
  signal.addEventListener('abort', stopStream);

  const video = document.createElement('video');
  Object.assign(video, { srcObject: stream, muted: true, playsInline: true });
  await video.play();
  signal.throwIfAborted();

  const context = resetCanvas(frame, video.videoWidth, video.videoHeight);
  function drawVideoFrame(): void {
    if (!signal.aborted) {
      context.drawImage(video, 0, 0);
      requestAnimationFrame(drawVideoFrame);
    }
  }
  drawVideoFrame();
}
