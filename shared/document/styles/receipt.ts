import { css } from "../html";

export const RECEIPT_STYLES = css`
  .declaration,
  .discharge,
  .signed {
    font-size: 17px;
    line-height: 27px;
  }
  .declaration {
    padding-top: calc(var(--air) * 4);
  }
  .purpose {
    margin: 16px 0;
    padding: 2px 0 2px 16px;
    border-left: 3px solid var(--fill);
    line-height: 22px;
  }
  .signed {
    padding-top: calc(var(--air) * 4);
  }
  .signed .signature {
    width: 360px;
    margin-top: calc(var(--air) * 4);
    text-align: left;
  }
  .signed .signature-space {
    justify-content: flex-start;
    height: 96px;
    margin-bottom: 8px;
  }
  .signed .signer {
    font-size: 15px;
    line-height: 21px;
  }
  .signed .signature-caption {
    font-size: 13px;
    line-height: 19px;
  }
`;
