const GGUF_VERSION = 3;
const ALIGNMENT = 32;
const TYPE_IDS = { uint32: 4, float32: 6, string: 8, array: 9 };
const FLOAT32_TENSOR_TYPE_ID = 0;
const EMBEDDING_LENGTH = 32;
const FEED_FORWARD_LENGTH = 64;

const encodeUint32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeFloats = (values: number[]) => Buffer.from(Float32Array.from(values).buffer);
const encodeString = (text: string) => Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
const alignBuffer = (buffer: Buffer) => Buffer.concat([buffer], Math.ceil(buffer.length / ALIGNMENT) * ALIGNMENT);

// Indic text needs the byte tokens, and a JSON schema needs the literal newline.
const TOKENS = [
  ...['<unk>', '<s>', '</s>'],
  ...Array.from({ length: 256 }, (_, byte) => `<0x${Buffer.of(byte).toString('hex').toUpperCase()}>`),
  ...['▁', '\n'],
  ...Array.from({ length: 94 }, (_, index) => String.fromCharCode('!'.charCodeAt(0) + index)),
];

const METADATA = {
  'general.architecture': 'llama',
  'llama.context_length': 16384,
  'llama.embedding_length': EMBEDDING_LENGTH,
  'llama.block_count': 1,
  'llama.feed_forward_length': FEED_FORWARD_LENGTH,
  'llama.attention.head_count': 1,
  'llama.attention.layer_norm_rms_epsilon': 1e-5,
  'tokenizer.ggml.model': 'llama',
  'tokenizer.ggml.tokens': TOKENS,
};

const SHAPE_BY_TENSOR = {
  token_embd: [EMBEDDING_LENGTH, TOKENS.length],
  output_norm: [EMBEDDING_LENGTH],
  'blk.0.attn_norm': [EMBEDDING_LENGTH],
  'blk.0.attn_q': [EMBEDDING_LENGTH, EMBEDDING_LENGTH],
  'blk.0.attn_k': [EMBEDDING_LENGTH, EMBEDDING_LENGTH],
  'blk.0.attn_v': [EMBEDDING_LENGTH, EMBEDDING_LENGTH],
  'blk.0.attn_output': [EMBEDDING_LENGTH, EMBEDDING_LENGTH],
  'blk.0.ffn_norm': [EMBEDDING_LENGTH],
  'blk.0.ffn_gate': [EMBEDDING_LENGTH, FEED_FORWARD_LENGTH],
  'blk.0.ffn_up': [EMBEDDING_LENGTH, FEED_FORWARD_LENGTH],
  'blk.0.ffn_down': [FEED_FORWARD_LENGTH, EMBEDDING_LENGTH],
};

function encodeMetadataValue(value: string | number | string[]) {
  if (typeof value === 'string') return [encodeUint32(TYPE_IDS.string), encodeString(value)];
  if (Array.isArray(value)) {
    return [
      encodeUint32(TYPE_IDS.array),
      encodeUint32(TYPE_IDS.string),
      encodeUint64(value.length),
      ...value.map(encodeString),
    ];
  }
  if (Number.isInteger(value)) return [encodeUint32(TYPE_IDS.uint32), encodeUint32(value)];
  return [encodeUint32(TYPE_IDS.float32), encodeFloats([value])];
}

/** Returns a one-layer Llama model as a GGUF file. Its output is noise, so it tests only the protocol. */
export function generateRandomWeightModel() {
  const tensors = Object.entries(SHAPE_BY_TENSOR);
  const metadata = Object.entries(METADATA);
  const header = [
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
  ];
  for (const [key, value] of metadata) header.push(encodeString(key), ...encodeMetadataValue(value));

  let weights = Buffer.alloc(0);
  for (const [name, shape] of tensors) {
    const offset = weights.length;
    header.push(encodeString(`${name}.weight`), encodeUint32(shape.length), ...shape.map(encodeUint64));
    header.push(encodeUint32(FLOAT32_TENSOR_TYPE_ID), encodeUint64(offset));
    const length = shape.reduce((product, size) => product * size);
    const values = Array.from({ length }, (_, index) => Math.sin((offset + index) ** 2) / 5);
    weights = Buffer.concat([weights, alignBuffer(encodeFloats(values))]);
  }
  return Buffer.concat([alignBuffer(Buffer.concat(header)), weights]);
}
