/** A bounding box in pixels of the upright photo. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecognizedLine {
  text: string;
  frame?: Frame;
}
