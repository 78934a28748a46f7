/**
 * On Android, CameraX's rotation passes through VisionCamera, the patched resizer and its shader.
 * None of them runs here, so these tests evaluate the lookup tables in their installed sources.
 */
import { readFileSync } from 'node:fs';
import type { Point } from '../../../src/services/scan/Camera';

const CAMERA_SOURCE =
  'node_modules/react-native-vision-camera/android/src/main/java/com/margelo/nitro/camera/extensions/CameraOrientation+degrees.kt';
const RESIZER_DIRECTORY = 'node_modules/react-native-vision-camera-resizer/android/src/main';

function findGroups(path: string, pattern: string): string[] {
  const match = new RegExp(pattern).exec(readFileSync(path, 'utf8'));
  if (match === null) {
    throw new Error(`${path} does not match ${pattern}`);
  }
  return match.slice(1);
}

function getFrameOrientation(rotationDegrees: number): string {
  const range =
    rotationDegrees === 0 ? 'else' : `in ${rotationDegrees - 45}\\.\\.${rotationDegrees + 45}`;
  return findGroups(CAMERA_SOURCE, `${range} -> CameraOrientation\\.(\\w+)`)[0];
}

function getShaderDegrees(orientation: string): number {
  const path = `${RESIZER_DIRECTORY}/cpp/HybridResizer.cpp`;
  return Number(findGroups(path, `::${orientation}:\\s+return (\\d+);`)[0]);
}

/** Returns the point of the camera's buffer that the shader samples for `outputPoint`. */
function getSampledPoint(outputPoint: Point, shaderDegrees: number): Point {
  if (shaderDegrees === 0) {
    return outputPoint;
  }
  const terms = findGroups(
    `${RESIZER_DIRECTORY}/shaders/Resizer.comp`,
    `case ${360 - shaderDegrees}:\\s+coordinate = vec2\\((.+), (.+)\\);`,
  );
  const [x, y] = terms.map(term => {
    const value = term.endsWith('.x') ? outputPoint.x : outputPoint.y;
    return term.startsWith('1.0 - ') ? 1 - value : value;
  });
  return { x, y };
}

const UPRIGHT_TOOTH = { x: 0.25, y: 0.125 };

// CameraX's rotationDegrees is the clockwise turn that makes the buffer upright.
test.each([
  { rotationDegrees: 0, toothInBuffer: { x: 0.25, y: 0.125 } },
  { rotationDegrees: 90, toothInBuffer: { x: 0.125, y: 0.75 } },
  { rotationDegrees: 180, toothInBuffer: { x: 0.75, y: 0.875 } },
  { rotationDegrees: 270, toothInBuffer: { x: 0.875, y: 0.25 } },
])(
  'an off-centre tooth reaches the model where the preview shows it, at $rotationDegrees degrees',
  ({ rotationDegrees, toothInBuffer }) => {
    const shaderDegrees = getShaderDegrees(getFrameOrientation(rotationDegrees));

    expect(getSampledPoint(UPRIGHT_TOOTH, shaderDegrees)).toEqual(toothInBuffer);
  },
);
