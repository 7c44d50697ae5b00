export function CrisisBannerHost() {
  return null;
}
