import './desk.css';

/** For when there is no phone to show. */
export const showNotice = (textContent: string) =>
  document.body.appendChild(
    Object.assign(document.createElement('p'), { className: 'notice', textContent }),
  );
