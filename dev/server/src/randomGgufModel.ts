import { createSeededRandom } from '@tarelka/core/platform/common/random';

const EMBEDDING_LENGTH = 32;
const ALIGNMENT_BYTES = 32;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const FLOAT32_TENSOR_TYPE = 0;

/** The unknown, start and end tokens and one token per byte, each with its GGUF token type. */
const VOCABULARY: [text: string, type: number][] = [
  ['<unk>', 2],
  ['<s>', 3],
  ['</s>', 3],
  ['▁', 1],
  ...Array.from({ length: 256 }, (_, byte): [string, number] => [
    `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    6,
  ]),
];

const encodeUint32 = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
const encodeUint64 = (...values: number[]): Buffer =>
  Buffer.from(BigUint64Array.from(values, BigInt).buffer);
const encodeString = (text: string): Buffer =>
  Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);

function buildMetadata(): Record<string, Buffer[]> {
  const { uint32, int32, float32, string, array } = VALUE_TYPES;
  return {
    'general.architecture': [encodeUint32(string), encodeString('llama')],
    'llama.context_length': [encodeUint32(uint32, 32_768)],
    'llama.embedding_length': [encodeUint32(uint32, EMBEDDING_LENGTH)],
    'llama.feed_forward_length': [encodeUint32(uint32, EMBEDDING_LENGTH)],
    'llama.block_count': [encodeUint32(uint32, 1)],
    'llama.attention.head_count': [encodeUint32(uint32, 1)],
    'llama.attention.layer_norm_rms_epsilon': [
      encodeUint32(float32),
      Buffer.from(Float32Array.of(1e-5).buffer),
    ],
    'tokenizer.ggml.model': [encodeUint32(string), encodeString('llama')],
    'tokenizer.ggml.tokens': [
      encodeUint32(array, string),
      encodeUint64(VOCABULARY.length),
      ...VOCABULARY.map(([text]) => encodeString(text)),
    ],
    'tokenizer.ggml.token_type': [
      encodeUint32(array, int32),
      encodeUint64(VOCABULARY.length),
      encodeUint32(...VOCABULARY.map(([, type]) => type)),
    ],
  };
}

function listTensors(): { name: string; shape: number[] }[] {
  const defineTensors = (
    names: string[],
    ...shape: number[]
  ): { name: string; shape: number[] }[] =>
    names.map((name) => ({ name: `${name}.weight`, shape }));
  const matrixNames = [
    'attn_q',
    'attn_k',
    'attn_v',
    'attn_output',
    'ffn_gate',
    'ffn_up',
    'ffn_down',
  ];
  return [
    ...defineTensors(['token_embd'], EMBEDDING_LENGTH, VOCABULARY.length),
    ...defineTensors(['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'], EMBEDDING_LENGTH),
    ...defineTensors(
      matrixNames.map((name) => `blk.0.${name}`),
      EMBEDDING_LENGTH,
      EMBEDDING_LENGTH,
    ),
  ];
}

/** Builds a one-layer Llama model with random weights, which is enough to start llama.cpp. */
export function createRandomGgufModel(): Buffer {
  const random = createSeededRandom(1);
  const metadata = Object.entries(buildMetadata());
  const tensors = listTensors();
  const parts = [
    Buffer.from('GGUF'),
    encodeUint32(3),
    encodeUint64(tensors.length, metadata.length),
    ...metadata.flatMap(([key, value]) => [encodeString(key), ...value]),
  ];
  let weightCount = 0;
  for (const { name, shape } of tensors) {
    parts.push(
      encodeString(name),
      encodeUint32(shape.length),
      encodeUint64(...shape),
      encodeUint32(FLOAT32_TENSOR_TYPE),
      encodeUint64(weightCount * Float32Array.BYTES_PER_ELEMENT),
    );
    weightCount += shape.reduce((product, size) => product * size);
  }
  const header = Buffer.concat(parts);
  const weights = Float32Array.from({ length: weightCount }, () => random() - 0.5);
  const padding = Buffer.alloc(
    (ALIGNMENT_BYTES - (header.length % ALIGNMENT_BYTES)) % ALIGNMENT_BYTES,
  );
  return Buffer.concat([header, padding, Buffer.from(weights.buffer)]);
}
