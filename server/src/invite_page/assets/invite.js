const CONFIRMATION_DURATION_MS = 2000;

const code = document.querySelector('#code');
const codeLabel = document.querySelector('#code-label');
const copyButton = document.querySelector('#copy-button');
const defaultLabel = codeLabel.textContent;

function setCopied(isCopied) {
  copyButton.classList.toggle('copied', isCopied);
  codeLabel.textContent = isCopied ? 'Code copied' : defaultLabel;
}

copyButton.hidden = false;
copyButton.addEventListener('click', async () => {
  try {
    await navigator.clipboard.writeText(code.textContent.replace(' ', ''));
    setCopied(true);
    setTimeout(() => setCopied(false), CONFIRMATION_DURATION_MS);
  } catch {
    // The browsers inside some messengers deny clipboard access. A selection can be copied by hand.
    getSelection().selectAllChildren(code);
  }
});
