import { expect, it } from 'vitest';

import { createDevSpeechEngines } from './devSpeechEngines';

const getRecognizerIds = (environment) =>
  createDevSpeechEngines(environment).engines.recognizers.map(({ id }) => id);

it('uses the fake when no speech program is installed', () => {
  expect(getRecognizerIds({ PATH: import.meta.dirname })).toEqual(['fake']);
});

it('uses the production engines when they are configured', () => {
  const environment = {
    SPEECH_ENGINE_URL: 'http://127.0.0.1:8080',
    TRANSLATION_MODELS_DIRECTORY: 'models',
  };

  expect(getRecognizerIds(environment)).toEqual(['http://127.0.0.1:8080']);
});
