import { useDialogs } from '../../components/modals';
import { type PermissionExplanation, usePermissionRequest } from '../../hooks/usePermissionRequest';
import type { CapturedMedia } from '../../models/CapturedMedia';

const MENUS = {
  photo: { title: 'Add photo', camera: { title: 'Take a photo', icon: 'camera-outline' } },
  video: { title: 'Add video', camera: { title: 'Record a video', icon: 'video-outline' } },
} as const;

const CAMERA_EXPLANATION: PermissionExplanation = {
  icon: 'camera-outline',
  title: 'Use the camera?',
  message: 'Toothline uses the camera to take photos and videos of your find.',
  deniedMessage: 'The camera is off for Toothline. Allow it in Settings to take photos and videos.',
};

const MICROPHONE_EXPLANATION: PermissionExplanation = {
  icon: 'microphone-outline',
  title: 'Record sound too?',
  message: 'Toothline uses the microphone only while you record a video.',
};

type ChooseMediaSource = (type: CapturedMedia['type']) => Promise<'camera' | 'library' | null>;

/** Returns a function that offers the camera or the library. It resolves null without a usable one. */
export function useMediaSourceMenu(): ChooseMediaSource {
  const { chooseOption } = useDialogs();
  const requestPermission = usePermissionRequest();

  return async type => {
    const source = await chooseOption<'camera' | 'library'>({
      title: MENUS[type].title,
      options: [
        { value: 'camera', ...MENUS[type].camera },
        { value: 'library', title: 'Choose from library', icon: 'image-multiple-outline' },
      ],
    });
    if (source !== 'camera') {
      return source;
    }
    if ((await requestPermission('camera', CAMERA_EXPLANATION)) !== 'granted') {
      return null;
    }
    if (type === 'video') {
      await requestPermission('microphone', MICROPHONE_EXPLANATION);
    }
    return source;
  };
}
