export default function TaskMedia() {
  return null;
}
