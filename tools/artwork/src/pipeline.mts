import type { Shader } from './shader.mts';

export interface PipelineOptions {
  width: number;
  height: number;
  sampleCount: number;
  staticSampleCount: number;
  staticLayerCount: number;
  staticLayerShader: Shader;
  sceneShader: Shader;
  bloomShader: Shader;
  gradeShader: Shader;
}

export interface Pipeline {
  /** Returns the frame at phase as a PNG data URL. */
  renderFrame(phase: number): string;
}

interface RenderTarget {
  framebuffer: WebGLFramebuffer | null;
  width: number;
  height: number;
}

/**
 * Creates the WebGL2 passes: static layers (once), then scene, bloom and grade (per frame).
 * Playwright serializes this function into the page, so it cannot reference module scope.
 */
export function createPipeline(options: PipelineOptions): Pipeline {
  const MIP_LEVEL_COUNT = 8;
  const BLOOM_DIVISOR = 4;
  const TEXTURE_UNITS = { uScene: 0, uBloom: 1, uStaticLayers: 2 };
  const FULL_SCREEN_TRIANGLE: Shader = {
    filePaths: [],
    source: `#version 300 es
      void main() {
        gl_Position = vec4(gl_VertexID == 1 ? 3. : -1., gl_VertexID == 2 ? 3. : -1., 0., 1.);
      }`,
  };
  const { width, height, staticLayerCount } = options;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const gl = createContext();

  function createContext(): WebGL2RenderingContext {
    const context = canvas.getContext('webgl2', { antialias: false, alpha: false, depth: false });
    if (!context?.getExtension('EXT_color_buffer_float')) {
      throw new Error('WebGL2 with EXT_color_buffer_float is unavailable');
    }
    return context;
  }

  function compileShader(type: number, { source, filePaths }: Shader): WebGLShader {
    const shader = gl.createShader(type);
    if (shader === null) throw new Error('The WebGL context was lost');
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    if (gl.getShaderParameter(shader, gl.COMPILE_STATUS)) return shader;
    const log = gl.getShaderInfoLog(shader) ?? '';
    throw new Error(log.replace(/(\d+)(?=:\d+:)/g, (index) => filePaths[Number(index)] ?? index));
  }

  function linkProgram(fragmentShader: Shader): WebGLProgram {
    const program = gl.createProgram();
    gl.attachShader(program, compileShader(gl.VERTEX_SHADER, FULL_SCREEN_TRIANGLE));
    gl.attachShader(program, compileShader(gl.FRAGMENT_SHADER, fragmentShader));
    gl.linkProgram(program);
    if (gl.getProgramParameter(program, gl.LINK_STATUS)) return program;
    throw new Error(`Program linking failed: ${gl.getProgramInfoLog(program)}`);
  }

  function createTexture(type: number, unit: number): WebGLTexture {
    const texture = gl.createTexture();
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.bindTexture(type, texture);
    gl.texParameteri(type, gl.TEXTURE_MIN_FILTER, gl.LINEAR_MIPMAP_LINEAR);
    gl.texParameteri(type, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(type, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    return texture;
  }

  function createTarget(divisor: number): RenderTarget {
    const framebuffer = gl.createFramebuffer();
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    return { framebuffer, width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
  }

  function createTextureTarget(unit: number, divisor: number, levelCount: number): RenderTarget {
    const target = createTarget(divisor);
    const texture = createTexture(gl.TEXTURE_2D, unit);
    gl.texStorage2D(gl.TEXTURE_2D, levelCount, gl.RGBA16F, target.width, target.height);
    gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
    return target;
  }

  /** Writes the sum of sampleCount draws to target. */
  function drawPass(program: WebGLProgram, target: RenderTarget, phase = 0, sampleCount = 1): void {
    gl.bindFramebuffer(gl.FRAMEBUFFER, target.framebuffer);
    gl.viewport(0, 0, target.width, target.height);
    gl.useProgram(program);
    for (const [name, unit] of Object.entries(TEXTURE_UNITS)) {
      gl.uniform1i(gl.getUniformLocation(program, name), unit);
    }
    gl.uniform2f(gl.getUniformLocation(program, 'uResolution'), target.width, target.height);
    gl.uniform1f(gl.getUniformLocation(program, 'uPhase'), phase);
    gl.uniform1f(gl.getUniformLocation(program, 'uSampleCount'), sampleCount);
    gl.blendFunc(gl.ONE, gl.ONE);
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
      gl.uniform1f(gl.getUniformLocation(program, 'uSampleIndex'), sampleIndex);
      gl.drawArrays(gl.TRIANGLES, 0, 3);
      gl.enable(gl.BLEND);
    }
    gl.disable(gl.BLEND);
  }

  function drawStaticLayers(): void {
    const target = createTarget(1);
    const texture = createTexture(gl.TEXTURE_2D_ARRAY, TEXTURE_UNITS.uStaticLayers);
    gl.texStorage3D(gl.TEXTURE_2D_ARRAY, 1, gl.RGBA16F, width, height, staticLayerCount);
    const program = linkProgram(options.staticLayerShader);
    gl.useProgram(program);
    for (let layerIndex = 0; layerIndex < staticLayerCount; layerIndex++) {
      gl.uniform1i(gl.getUniformLocation(program, 'uLayerIndex'), layerIndex);
      gl.framebufferTextureLayer(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, texture, 0, layerIndex);
      drawPass(program, target, 0, options.staticSampleCount);
    }
  }

  const sceneProgram = linkProgram(options.sceneShader);
  const bloomProgram = linkProgram(options.bloomShader);
  const gradeProgram = linkProgram(options.gradeShader);
  const sceneTarget = createTextureTarget(TEXTURE_UNITS.uScene, 1, MIP_LEVEL_COUNT);
  const bloomTarget = createTextureTarget(TEXTURE_UNITS.uBloom, BLOOM_DIVISOR, 1);
  if (staticLayerCount > 0) drawStaticLayers();

  return {
    renderFrame(phase: number): string {
      drawPass(sceneProgram, sceneTarget, phase, options.sampleCount);
      gl.activeTexture(gl.TEXTURE0 + TEXTURE_UNITS.uScene);
      gl.generateMipmap(gl.TEXTURE_2D);
      drawPass(bloomProgram, bloomTarget);
      drawPass(gradeProgram, { framebuffer: null, width, height });
      const dataUrl = canvas.toDataURL('image/png');
      if (gl.isContextLost()) throw new Error(`The WebGL context was lost at phase ${phase}`);
      return dataUrl;
    },
  };
}
