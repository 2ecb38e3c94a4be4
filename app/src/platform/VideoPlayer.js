// On a phone, videos open in the system's player.
export const playsVideos = false;

export default function VideoPlayer() {
  return null;
}
