// Pull to reload for Android, whose web view has no such control.
import {postNotification} from './messenger';
import {getState} from './page_state';

const PULL_DISTANCE = 140;
const PROGRESS_STEP_COUNT = 10;
const DIRECTION_THRESHOLD = 10;

let startPoint = null;
let progress = 0;

function setProgress(value) {
  if (value !== progress) {
    progress = value;
    postNotification('pullChanged', {progress});
  }
}

function isScrolled(element) {
  return Boolean(
    element && (element.scrollTop > 0 || isScrolled(element.parentElement)),
  );
}

function canPull() {
  const {hasFocus, isSaving} = getState();
  // `pageTop` includes the offset of a zoomed viewport.
  return !hasFocus && !isSaving && window.visualViewport.pageTop < 1;
}

function cancelPull() {
  startPoint = null;
  setProgress(0);
}

function startPull({touches, target}) {
  cancelPull();
  if (touches.length === 1 && canPull() && !isScrolled(target)) {
    startPoint = {x: touches[0].clientX, y: touches[0].clientY};
  }
}

function continuePull({touches}) {
  if (startPoint === null) {
    return;
  }
  const distanceX = Math.abs(touches[0].clientX - startPoint.x);
  const distanceY = touches[0].clientY - startPoint.y;
  const isOtherDirection =
    Math.max(distanceX, -distanceY) > Math.max(distanceY, DIRECTION_THRESHOLD);
  if (!canPull() || (progress === 0 && isOtherDirection)) {
    cancelPull();
    return;
  }
  const fraction = Math.min(Math.max(distanceY / PULL_DISTANCE, 0), 1);
  setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
}

/** Posts `pullReleased` only for a complete pull; `progress` then returns to 0. */
function releasePull() {
  if (progress === 1 && canPull()) {
    postNotification('pullReleased', {});
  }
  cancelPull();
}

export function watchPullGesture() {
  const options = {capture: true, passive: true};
  window.addEventListener('touchstart', startPull, options);
  window.addEventListener('touchmove', continuePull, options);
  window.addEventListener('touchend', releasePull, options);
  window.addEventListener('touchcancel', cancelPull, options);
}
