export default function CaseCover() {
  return null;
}
