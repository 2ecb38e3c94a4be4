const PATIENCE_MS = 15_000;

/** The frame at `seconds`, or half-way through a shorter video, as a JPEG in Base64. Rejects if this browser cannot play the video. */
export async function frameOf(url, { seconds, edge }) {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, preload: 'metadata', crossOrigin: 'anonymous' });
  let timer;
  try {
    await new Promise((resolve, reject) => {
      video.onerror = () => reject(new Error('This browser cannot play the video.'));
      video.onloadedmetadata = () => (video.videoWidth ? (video.currentTime = Math.min(seconds, video.duration / 2)) : video.onerror());
      video.onseeked = resolve;
      timer = setTimeout(video.onerror, PATIENCE_MS);
      video.src = url;
    });
    const scale = Math.min(1, edge / Math.max(video.videoWidth, video.videoHeight));
    const [width, height] = [video.videoWidth, video.videoHeight].map((side) => Math.round(side * scale));
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d').drawImage(video, 0, 0, width, height);
    return canvas.toDataURL('image/jpeg', 0.85).split(',')[1];
  } finally {
    clearTimeout(timer);
    // Otherwise it would go on downloading.
    video.removeAttribute('src');
    video.load();
  }
}
