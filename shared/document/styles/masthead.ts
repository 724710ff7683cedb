import { css } from "../html";

export const MASTHEAD_STYLES = css`
  .brand {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 16px;
    min-width: 0;
  }
  .brand.wide {
    flex-direction: column;
    align-items: flex-start;
    gap: 10px;
  }
  .logo,
  .monogram {
    flex: none;
  }
  .logo img {
    max-width: 140px;
    max-height: 76px;
  }
  .logo.wide img {
    max-width: 260px;
    max-height: 46px;
  }
  .logo.tall img {
    max-height: 88px;
  }
  .logo.on-dark {
    padding: 9px 12px;
    border-radius: 6px;
    background: var(--deep);
  }
  .logo.on-dark:not(.wide) img {
    max-width: 116px;
    max-height: 58px;
  }
  .logo.on-dark.wide img {
    max-height: 40px;
  }
  .logo.on-dark.wide {
    padding: 6px 10px;
  }
  .monogram {
    width: 68px;
    height: 68px;
    line-height: 68px;
    text-align: center;
    white-space: nowrap;
  }
  .business-name {
    font-size: var(--name-size);
    line-height: 1.12;
  }
  .business-name.long {
    font-size: calc(var(--name-size) * 0.82);
  }
  .business-name.very-long {
    font-size: 16px;
  }
  .business-details span {
    white-space: nowrap;
  }
  .business-details,
  .party-detail {
    font-size: 13px;
    line-height: 18px;
  }
  .parties {
    display: flex;
    gap: 32px;
  }
  .party {
    flex: 1;
    min-width: 0;
  }
  .party-name {
    font-size: 18px;
    line-height: 24px;
    font-weight: 600;
  }
  .party-name.long {
    font-size: 15px;
    line-height: 20px;
  }
  .party-name.very-long {
    font-size: 14px;
    line-height: 19px;
  }
  .fact {
    max-width: 220px;
  }
  .fact-text {
    font-size: 15px;
    line-height: 24px;
  }
  .stamp {
    display: inline-block;
    padding: 2px 10px;
    border: 2px solid;
    border-radius: 4px;
    font-size: 13px;
    font-weight: 600;
    letter-spacing: 0.05em;
    text-transform: uppercase;
    white-space: nowrap;
    color: #15803d;
    background: #fff;
  }
`;
