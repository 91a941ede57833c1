import { createStore } from '../../src/application/store';
import { useStore } from '../../src/hooks/useStore';

const openDialog = createStore({ question: null });

/** Stands in for the phone's own alert, which react-native-web does not draw. */
export const dialogs = {
  confirm: question =>
    new Promise(resolve => {
      const answer = isConfirmed => {
        openDialog.update({ question: null });
        resolve(isConfirmed);
      };
      openDialog.update({ question: { ...question, answer } });
    }),
};

export function Overlays({ world }) {
  const { question } = useStore(openDialog);
  const isAppVisible = useStore(world, state => state.isAppVisible);
  return (
    <>
      {!isAppVisible && (
        <div className="veil backgrounded">In the background</div>
      )}
      {question && (
        <div className="veil">
          <div
            className="dialog"
            role="alertdialog"
            aria-label={question.title}
          >
            <h2>{question.title}</h2>
            <p>{question.message}</p>
            <footer>
              <button autoFocus onClick={() => question.answer(false)}>
                Cancel
              </button>
              <button onClick={() => question.answer(true)}>
                {question.confirmLabel}
              </button>
            </footer>
          </div>
        </div>
      )}
    </>
  );
}
