import type { CapturedMedia } from '../../src/models/CapturedMedia';
import type { MediaPicker } from '../../src/services/media/MediaPicker';
import { defineControl } from '../controls/previewControls';
import { loadMediaElement } from './loadMediaElement';
import { getSampleMedia } from './sampleMedia';

const pickerControl = defineControl({
  id: 'mediaPicker',
  group: 'Collection',
  label: 'Add photo or video',
  options: ['a sample', 'ten samples', 'my files', 'failure'],
});

let sampleIndex = 0;

async function copySample(type: CapturedMedia['type']): Promise<CapturedMedia> {
  const sample = getSampleMedia(type, sampleIndex++);
  return { ...sample, uri: URL.createObjectURL(await (await fetch(sample.uri)).blob()) };
}

async function describeFile(type: CapturedMedia['type'], file: File): Promise<CapturedMedia> {
  const uri = URL.createObjectURL(file);
  const { width, height, durationSec } = await loadMediaElement({ type, uri });
  return { type, uri, width, height, durationSec };
}

function chooseFiles(type: CapturedMedia['type']): Promise<File[]> {
  const accept = type === 'photo' ? 'image/*' : 'video/*';
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: true, accept });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function pickMedia(type: CapturedMedia['type']): Promise<CapturedMedia[]> {
  switch (pickerControl.getValue()) {
    case 'a sample':
      return [await copySample(type)];
    case 'ten samples':
      return Promise.all(Array.from({ length: 10 }, () => copySample(type)));
    case 'my files':
      return Promise.all((await chooseFiles(type)).map(file => describeFile(type, file)));
    case 'failure':
      throw new Error('Simulated picker failure');
  }
}

export const previewMediaPicker: MediaPicker = {
  captureMedia: pickMedia,
  pickFromLibrary: pickMedia,
};
