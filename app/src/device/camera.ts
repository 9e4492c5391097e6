export type PictureSource = 'camera' | 'library';

export interface Scale {
  /** In pixels. A smaller picture keeps its size. */
  longestSide: number;
  quality: 0.5 | 0.6 | 0.7 | 0.8 | 0.9;
}

/**
 * Resolves to the picture's bytes, since the picker's own file is temporary, or to nothing when the host backs
 * out. Rejects with a `Refusal` that says why there is no picture.
 */
export type PickPicture = (source: PictureSource, scale: Scale) => Promise<Uint8Array | undefined>;
