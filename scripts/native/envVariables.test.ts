import { readFileSync } from 'node:fs';
import { findUnexpectedVariables } from './envVariables';

describe('findUnexpectedVariables', () => {
  it('accepts .env.example', () => {
    expect(findUnexpectedVariables(readFileSync('.env.example', 'utf8'))).toEqual([]);
  });

  it('reports a signing password beside the API key', () => {
    const envText = 'MLIT_API_KEY=abc\nexport SUMIKURABE_KEY_PASSWORD=example\n';

    expect(findUnexpectedVariables(envText)).toEqual(['SUMIKURABE_KEY_PASSWORD']);
  });
});
