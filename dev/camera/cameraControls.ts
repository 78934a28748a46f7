import { defineAction, defineControl, logEvent } from '../controls/previewControls';

const group = 'Camera';

export const distanceControl = defineControl({
  id: 'distance',
  group,
  label: 'Distance',
  options: ['20 cm', '60 cm', '1.1 m'],
});

export const sceneControl = defineControl({
  id: 'scene',
  group,
  label: 'Scene',
  options: ['beach', 'webcam', 'own file'],
});

export const cameraControl = defineControl({
  id: 'camera',
  group,
  label: 'Camera',
  options: ['working', 'missing', 'failing', 'interrupted', 'captures fail'],
});

export const modelControl = defineControl({
  id: 'model',
  group,
  label: 'Next model load',
  options: ['working', 'slow', 'failing'],
});

let chosenFile: File | null = null;

export function getChosenFile(): File | null {
  return chosenFile;
}

defineAction({
  id: 'chooseFile',
  group,
  label: 'Scan my own photo or video…',
  run() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*,video/*';
    input.addEventListener('change', () => {
      chosenFile = input.files?.[0] ?? null;
      logEvent(`Pointed the camera at ${chosenFile?.name}`);
      sceneControl.setValue('own file');
    });
    input.click();
  },
});
