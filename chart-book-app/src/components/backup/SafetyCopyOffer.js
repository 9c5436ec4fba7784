export default function SafetyCopyOffer() {
  return null;
}
