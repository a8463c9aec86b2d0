/** For every FlashList: a screenful in the first pass, and no jump when rows change places. */
export const LIST_SETTINGS = {
  drawDistance: 200,
  overrideProps: { initialDrawBatchSize: 12 },
  maintainVisibleContentPosition: { disabled: true },
};
