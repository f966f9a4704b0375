export function toast(message) {
  const element = Object.assign(document.createElement('div'), {
    className: 'toast',
    role: 'status',
    textContent: message,
  });
  document.querySelector('.toast')?.remove();
  document.getElementById('phone').append(element);
  setTimeout(() => element.remove(), 2000);
}
