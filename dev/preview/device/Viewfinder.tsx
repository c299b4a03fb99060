import {useState} from 'react';
import farm from '../../pictures/farm.svg?inline';
import house from '../../pictures/house.svg?inline';
import idCard from '../../pictures/idCard.svg?inline';
import shop from '../../pictures/shop.svg?inline';

const SCENES = {'ID card': idCard, Shop: shop, Farm: farm, House: house};

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

interface Props {
  onDone(picture?: HTMLImageElement): void;
}

export function Viewfinder({onDone}: Props) {
  const [scene, setScene] = useState(idCard);
  const [isUnreadable, setIsUnreadable] = useState(false);

  function take(source: string) {
    const picture = new Image();
    picture.src = source;
    return picture.decode().then(
      () => onDone(picture),
      () => setIsUnreadable(true),
    );
  }

  async function takeFile(file?: File) {
    if (file) {
      const source = URL.createObjectURL(file);
      await take(source);
      URL.revokeObjectURL(source);
    }
  }

  return (
    <dialog
      ref={showModal}
      className="viewfinder"
      aria-label="Camera"
      onClose={() => onDone()}>
      <p role="status">
        {isUnreadable
          ? 'That file is not a picture. Choose another.'
          : 'Point the camera at a sample, or use a file.'}
      </p>
      <img src={scene} alt="What the camera sees" />
      <div className="viewfinder-scenes">
        {Object.entries(SCENES).map(([name, source]) => (
          <button
            key={name}
            aria-pressed={source === scene}
            onClick={() => setScene(source)}>
            {name}
          </button>
        ))}
      </div>
      <div className="viewfinder-actions">
        <button onClick={() => onDone()}>Cancel</button>
        <button
          className="viewfinder-shutter"
          aria-label="Take the picture"
          onClick={() => take(scene)}
        />
        <label>
          Use a file
          <input
            type="file"
            accept="image/*"
            onChange={event => takeFile(event.target.files?.[0])}
          />
        </label>
      </div>
    </dialog>
  );
}
