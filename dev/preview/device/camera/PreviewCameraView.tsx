import {
  type CSSProperties,
  type ReactElement,
  useImperativeHandle,
  useRef,
} from 'react';
import { View } from 'react-native';
import type { CameraViewProps, Photo } from '@/device';
import { encodeCanvas, getDrawingContext } from '../canvas';

const SCENE_URL_BY_FACING = {
  back: new URL('./document.svg', import.meta.url).href,
  front: new URL('./selfie.svg', import.meta.url).href,
};

const SCENE_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function captureScene(scene: HTMLImageElement): Photo {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: scene.naturalWidth,
    height: scene.naturalHeight,
  });
  getDrawingContext(canvas).drawImage(scene, 0, 0, canvas.width, canvas.height);
  return encodeCanvas(canvas);
}

/** Shows a drawing of a document to the back camera, and of a face to the front camera. */
export function PreviewCameraView({
  ref,
  facing,
  onReady,
  style,
}: CameraViewProps): ReactElement {
  const sceneRef = useRef<HTMLImageElement>(null);

  useImperativeHandle(ref, () => ({
    capturePhoto: () =>
      sceneRef.current
        ? Promise.resolve(captureScene(sceneRef.current))
        : Promise.reject(
            new Error('capturePhoto was called on an unmounted camera'),
          ),
  }));

  return (
    <View style={style}>
      <img
        ref={sceneRef}
        src={SCENE_URL_BY_FACING[facing]}
        alt=""
        style={SCENE_STYLE}
        onLoad={onReady}
      />
    </View>
  );
}
