import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf'
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataType as DataType,
  type AttributeProtoSchema,
  type GraphProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf'

const IR_VERSION = 9n
const OPSET_IMPORTS = [
  { domain: '', version: 19n },
  { domain: 'com.microsoft', version: 1n },
]

export const ELEMENT_TYPES = {
  float32: DataType.FLOAT,
  float64: DataType.DOUBLE,
  int8: DataType.INT8,
  uint8: DataType.UINT8,
  int16: DataType.INT16,
  int32: DataType.INT32,
  int64: DataType.INT64,
  bool: DataType.BOOL,
}

export type ElementType = keyof typeof ELEMENT_TYPES

/** The name of a tensor in a graph. */
export type Value = string

/** A number is a fixed size; a string names a size that is set at run time. */
export type Shape = (number | string)[]

/** A number is an INT attribute; write `{ float }` for a FLOAT one. */
export type Attribute =
  number | number[] | string | { float: number } | GraphBuilder

export type Attributes = Record<string, Attribute>

/** Serialized graphs by name. */
export type GraphFiles = Record<string, Uint8Array>

function encodeAttribute(
  name: string,
  value: Attribute
): MessageInitShape<typeof AttributeProtoSchema> {
  if (typeof value === 'number') {
    return { name, type: AttributeType.INT, i: BigInt(value) }
  }
  if (typeof value === 'string') {
    return { name, type: AttributeType.STRING, s: Buffer.from(value) }
  }
  if (Array.isArray(value)) {
    return { name, type: AttributeType.INTS, ints: value.map(BigInt) }
  }
  if (value instanceof GraphBuilder) {
    return { name, type: AttributeType.GRAPH, g: value.encodeGraph(name) }
  }
  return { name, type: AttributeType.FLOAT, f: value.float }
}

function encodeValueInfo(
  name: string,
  elementType: ElementType,
  shape: Shape
): MessageInitShape<typeof ValueInfoProtoSchema> {
  const dim = shape.map((size) => ({
    value:
      typeof size === 'string'
        ? { case: 'dimParam' as const, value: size }
        : { case: 'dimValue' as const, value: BigInt(size) },
  }))
  const value = { elemType: ELEMENT_TYPES[elementType], shape: { dim } }
  return { name, type: { value: { case: 'tensorType', value } } }
}

/** Collects the nodes of one ONNX graph. */
export class GraphBuilder {
  private readonly inputs: MessageInitShape<typeof ValueInfoProtoSchema>[] = []
  private readonly outputs: MessageInitShape<typeof ValueInfoProtoSchema>[] = []
  private readonly constants: MessageInitShape<typeof TensorProtoSchema>[] = []
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = []

  /** A subgraph needs a `namePrefix`, since it shares its parent's namespace. */
  constructor(private readonly namePrefix = '') {}

  addInput(name: string, elementType: ElementType, shape: Shape): Value {
    this.inputs.push(encodeValueInfo(name, elementType, shape))
    return name
  }

  addOutput(
    name: string,
    elementType: ElementType,
    shape: Shape,
    value: Value
  ): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] })
    this.outputs.push(encodeValueInfo(name, elementType, shape))
  }

  addConstant(
    elementType: ElementType,
    data: ArrayBufferView,
    shape: number[]
  ): Value {
    const name = `${this.namePrefix}constant_${this.constants.length}`
    this.constants.push({
      name,
      dataType: ELEMENT_TYPES[elementType],
      dims: shape.map(BigInt),
      rawData: new Uint8Array(
        data.buffer as ArrayBuffer,
        data.byteOffset,
        data.byteLength
      ),
    })
    return name
  }

  addScalar(value: number): Value {
    return this.addConstant('float32', Float32Array.of(value), [])
  }

  addFloats(values: ArrayLike<number>, shape = [values.length]): Value {
    return this.addConstant('float32', Float32Array.from(values), shape)
  }

  /** Adds an int64 constant, as shapes, axes and indices are. */
  addIntegers(values: number[], shape = [values.length]): Value {
    return this.addConstant('int64', BigInt64Array.from(values, BigInt), shape)
  }

  /** Adds a node. `operator` may have a domain: `com.microsoft.FusedMatMul`. */
  addNode(operator: string, inputs: Value[], attributes?: Attributes): Value {
    return this.addMultiOutputNode(operator, inputs, 1, attributes)[0]
  }

  addMultiOutputNode(
    operator: string,
    inputs: Value[],
    outputCount: number,
    attributes: Attributes = {}
  ): Value[] {
    const separatorIndex = operator.lastIndexOf('.')
    const opType = operator.slice(separatorIndex + 1)
    const name = `${this.namePrefix}${opType}_${this.nodes.length}`
    const outputs = Array.from(
      { length: outputCount },
      (_, index) => `${name}_${index}`
    )
    this.nodes.push({
      name,
      opType,
      domain: operator.slice(0, Math.max(separatorIndex, 0)),
      input: inputs,
      output: outputs,
      attribute: Object.entries(attributes).map(([key, value]) =>
        encodeAttribute(key, value)
      ),
    })
    return outputs
  }

  cast(value: Value, elementType: ElementType): Value {
    return this.addNode('Cast', [value], { to: ELEMENT_TYPES[elementType] })
  }

  /** In `shape`, 0 keeps the input's size and -1 is inferred. */
  reshape(value: Value, shape: number[]): Value {
    return this.addNode('Reshape', [value, this.addIntegers(shape)])
  }

  transpose(value: Value, axes: number[]): Value {
    return this.addNode('Transpose', [value], { perm: axes })
  }

  slice(
    value: Value,
    axis: number,
    start: number,
    end = Number.MAX_SAFE_INTEGER
  ): Value {
    const bounds = [start, end, axis].map((bound) => this.addIntegers([bound]))
    return this.addNode('Slice', [value, ...bounds])
  }

  concat(values: Value[], axis: number): Value {
    return this.addNode('Concat', values, { axis })
  }

  encodeGraph(name: string): MessageInitShape<typeof GraphProtoSchema> {
    return {
      name,
      input: this.inputs,
      output: this.outputs,
      initializer: this.constants,
      node: this.nodes,
    }
  }

  serialize(graphName: string): Uint8Array {
    const model = create(ModelProtoSchema, {
      irVersion: IR_VERSION,
      opsetImport: OPSET_IMPORTS,
      graph: this.encodeGraph(graphName),
    })
    return toBinary(ModelProtoSchema, model)
  }
}
