import { Fill, ImageShader, Shader, Skia, type SkImage } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getCurlUniforms, type PageSize, type TurnDirection } from './curl-geometry';
import { CURL_SHADER_SOURCE } from './curl-shader';

const curlEffect = Skia.RuntimeEffect.Make(CURL_SHADER_SOURCE);

interface CurledPageProps {
  image: SkImage;
  direction: TurnDirection;
  size: PageSize;
  progress: DerivedValue<number>;
  tilt: DerivedValue<number>;
}

/** A child of a Skia Canvas. */
export function CurledPage({ image, direction, size, progress, tilt }: CurledPageProps) {
  const uniforms = useDerivedValue(() =>
    getCurlUniforms(direction === 1 ? progress.get() : 1 - progress.get(), tilt.get(), size),
  );
  if (curlEffect === null) return null;
  return (
    <Fill>
      <Shader source={curlEffect} uniforms={uniforms}>
        <ImageShader image={image} fit="fill" rect={{ x: 0, y: 0, ...size }} tx="clamp" ty="clamp" />
      </Shader>
    </Fill>
  );
}
