export default function UnansweredItems() {
  return null;
}
