export const PAGE_SIZE = 4;
export const LOCK_PAGE = 2;
export const CAPABILITY_PAGE = 3;
export const FIRST_DATA_PAGE = 4;

/** `dataAreaSize` is the size that the capability container declares; `data` is factory content. */
const MODELS = {
  NTAG213: { pageCount: 45, dataAreaSize: 144, data: [0x01, 3, 0xa0, 0x0c, 0x34, 0x03, 0, 0xfe] },
  NTAG215: { pageCount: 135, dataAreaSize: 496, data: [0x03, 0, 0xfe] },
  NTAG216: { pageCount: 231, dataAreaSize: 872, data: [0x03, 0, 0xfe] },
};

/** The memory of an NTAG21x sticker as it leaves the factory, with its page write rules. */
export class Ntag21x {
  readonly memory: Uint8Array;
  readonly dynamicLockPage: number;
  /** The number of page writes after which the tag leaves the reader's field. */
  remainingWriteCount = Infinity;

  constructor(model: keyof typeof MODELS) {
    const { pageCount, dataAreaSize, data } = MODELS[model];
    this.memory = new Uint8Array(pageCount * PAGE_SIZE);
    this.memory.set([0xe1, 0x10, dataAreaSize / 8, 0x00], CAPABILITY_PAGE * PAGE_SIZE);
    this.memory.set(data, FIRST_DATA_PAGE * PAGE_SIZE);
    this.dynamicLockPage = pageCount - 5;
  }

  readPage(page: number) {
    return this.memory.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE);
  }

  writePage(page: number, bytes: ArrayLike<number>) {
    if (this.remainingWriteCount-- <= 0) throw new Error('The tag left the field');
    if (this.isPageLocked(page)) throw new Error(`Page ${page} is locked`);

    // Bits of the lock and capability pages can be set but never cleared.
    const isOneTimeProgrammable = [LOCK_PAGE, CAPABILITY_PAGE, this.dynamicLockPage].includes(page);
    const previousBytes = this.readPage(page);
    this.memory.set(
      Array.from(bytes, (byte, index) => byte | (isOneTimeProgrammable ? previousBytes[index] : 0)),
      page * PAGE_SIZE,
    );
  }

  /** Static lock bits protect pages 3 to 15. Here, any dynamic lock bit protects all later pages. */
  isPageLocked(page: number) {
    if (page === LOCK_PAGE || page === this.dynamicLockPage) return false;
    if (page > 15) return this.readPage(this.dynamicLockPage).some((byte) => byte !== 0);
    const [, , lowLockByte, highLockByte] = this.readPage(LOCK_PAGE);
    return ((lowLockByte | (highLockByte << 8)) & (1 << page)) !== 0;
  }
}
