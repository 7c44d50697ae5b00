import { artworks } from '../../ui/artworks';
import { Illustration } from '../../ui/illustration';

export function CompanionMark({ size }: { size: number }) {
  return <Illustration artwork={artworks.companionMark} width={size} height={size} />;
}
