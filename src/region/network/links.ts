import type { NetworkDraft } from './draft';

/** A run of segments between two junctions. Its strides index the draft's segments. */
export interface DraftLink {
  from: number;
  to: number;
  strides: number[];
}

export function draftStrideEnd({ segments }: NetworkDraft, stride: number): number {
  return stride & 1 ? segments[stride >> 1].from : segments[stride >> 1].to;
}

/** Joins segments into links. A link ends where paths meet or end, or where their class changes. */
export function joinLinks(draft: NetworkDraft): { junctions: number[]; links: DraftLink[] } {
  const leaving: number[][] = draft.nodes.map(() => []);
  draft.segments.forEach(({ from, to }, segment) => {
    leaving[from].push(segment * 2);
    leaving[to].push(segment * 2 + 1);
  });
  const classOf = (stride: number): number | undefined => draft.segments[stride >> 1].scramble;
  const isJunction = leaving.map(
    (strides) =>
      strides.length > 0 && (strides.length !== 2 || classOf(strides[0]) !== classOf(strides[1])),
  );

  const joined = new Uint8Array(draft.segments.length);
  const links: DraftLink[] = [];
  const follow = (from: number, first: number): void => {
    const strides = [first];
    let to = draftStrideEnd(draft, first);
    while (!isJunction[to]) {
      const back = strides[strides.length - 1] ^ 1;
      const next = leaving[to][leaving[to][0] === back ? 1 : 0];
      strides.push(next);
      to = draftStrideEnd(draft, next);
    }
    for (const stride of strides) joined[stride >> 1] = 1;
    links.push({ from, to, strides });
  };

  leaving.forEach((strides, node) => {
    if (!isJunction[node]) return;
    for (const stride of strides) if (!joined[stride >> 1]) follow(node, stride);
  });
  // What is left is rings with no junction on them.
  draft.segments.forEach(({ from }, segment) => {
    if (joined[segment]) return;
    isJunction[from] = true;
    follow(from, segment * 2);
  });
  return { junctions: isJunction.flatMap((yes, node) => (yes ? [node] : [])), links };
}
