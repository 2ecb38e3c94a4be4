import { useRef } from 'react';
import { ignore } from '../utils/ignore';

export const playsVideos = true;

/** Carries on where it was when `url` is replaced, so that an expired address goes unnoticed. */
export default function VideoPlayer({ url, label, onError, onUnplayable }) {
  const position = useRef({ seconds: 0, playing: false });

  function resume({ target: video }) {
    // The browser can play the sound of some files whose picture it cannot.
    if (!video.videoWidth) return onUnplayable();
    video.currentTime = position.current.seconds;
    if (position.current.playing) video.play().catch(ignore);
  }

  function remember({ target: video }) {
    if (video.readyState > 0) position.current = { seconds: video.currentTime, playing: !video.paused };
  }

  return (
    <video
      controls
      playsInline
      preload="metadata"
      src={url}
      aria-label={label}
      style={{ width: '100%', height: '100%' }}
      onLoadedMetadata={resume}
      onTimeUpdate={remember}
      onSeeking={remember}
      onError={onError}
      // Dragging the seek bar is no swipe.
      onMouseDown={(event) => event.stopPropagation()}
    />
  );
}
