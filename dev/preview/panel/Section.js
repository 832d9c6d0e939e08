import { createContext, useState } from 'react';
import Icon from '../Icon.js';

/** Provides a function that shows `{ text, isError }`, or null, at the end of the section. */
export const SectionMessageContext = createContext(null);

const Section = ({ icon, title, detail, children }) => {
    const [message, setMessage] = useState(null);
    return (
        <section aria-label={title}>
            <h2>
                <Icon name={icon} />
                {title}
                <small>{detail}</small>
            </h2>
            <SectionMessageContext value={setMessage}>{children}</SectionMessageContext>
            {message && <p role={message.isError ? 'alert' : 'status'}>{message.text}</p>}
        </section>
    );
};

export default Section;
