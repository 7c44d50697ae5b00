import { PAGE_CORNER_RADIUS } from '../page-layout';
import { MAX_CURL_RADIUS } from './curl-geometry';

/**
 * SkSL. The page lies flat up to an axis through origin, wraps half a turn around a cylinder, and lies face down over
 * itself. Each pixel is composed of three layers: the shadow on the page below, the front, and the back.
 */
export const CURL_SHADER_SOURCE = `
uniform shader page;
uniform float2 size;
uniform float2 origin;
uniform float2 normal;
uniform float radius;

const float PI = 3.14159265;
const float CORNER_RADIUS = ${PAGE_CORNER_RADIUS};
const float MAX_RADIUS = ${MAX_CURL_RADIUS};
const float INK_SHOW_THROUGH = 0.09;
const half3 SHADOW_COLOR = half3(0.23, 0.14, 0.04);

// Negative inside the outline of the page.
float getEdgeDistance(float2 point) {
  float cornerRadius = point.x > size.x / 2 ? CORNER_RADIUS : 0;
  float2 offset = abs(point - size / 2) - size / 2 + cornerRadius;
  return length(max(offset, 0)) + min(max(offset.x, offset.y), 0) - cornerRadius;
}

float getCoverage(float edgeDistance) {
  return 1 - smoothstep(-0.5, 0.5, edgeDistance);
}

float getShadowFalloff(float edgeDistance, float shadowWidth) {
  float remainder = 1 - clamp(edgeDistance / shadowWidth, 0, 1);
  return remainder * remainder;
}

// The left margin has no text, and at most one of the two samples lies on a rule or a dot.
half3 getPaperColor() {
  return max(page.eval(float2(6, 20)).rgb, page.eval(float2(6, 26)).rgb);
}

half4 main(float2 position) {
  float axisDistance = dot(position - origin, normal);
  float2 axisPoint = position - normal * axisDistance;
  float flatDistance = min(axisDistance, 0);
  float angle = asin(clamp(axisDistance / radius, 0, 1));
  float2 frontPoint = axisPoint + normal * (angle * radius + flatDistance);
  float2 backPoint = axisPoint + normal * ((PI - angle) * radius - flatDistance);
  float frontEdgeDistance = getEdgeDistance(frontPoint);
  float backEdgeDistance = getEdgeDistance(backPoint);
  float cylinderCoverage = getCoverage(axisDistance - radius);
  float lift = sqrt(radius / MAX_RADIUS);

  float castShadow = 0.5 * lift * getShadowFalloff(axisDistance - radius, 2.4 * radius)
    * getShadowFalloff(frontEdgeDistance, 2 * radius) * getCoverage(getEdgeDistance(position));
  half4 color = half4(SHADOW_COLOR, 1) * castShadow;

  float frontShade = 0.3 * (1 - cos(angle)) + 0.26 * lift * getShadowFalloff(backEdgeDistance, radius);
  half3 frontColor = mix(page.eval(frontPoint).rgb, SHADOW_COLOR, frontShade);
  color = mix(color, half4(frontColor, 1), getCoverage(frontEdgeDistance) * cylinderCoverage);

  float backShade = 0.34 * pow(sin(angle), 2.4) + 0.09 * smoothstep(0, 3 * radius, -flatDistance);
  float highlight = 0.3 * getShadowFalloff(abs(axisDistance), 1.2 * radius);
  half3 backColor = mix(getPaperColor(), page.eval(backPoint).rgb, INK_SHOW_THROUGH);
  backColor = mix(mix(backColor, half3(1), highlight), SHADOW_COLOR, backShade);
  return mix(color, half4(backColor, 1), getCoverage(backEdgeDistance) * cylinderCoverage);
}
`;
