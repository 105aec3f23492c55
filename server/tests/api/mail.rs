use senda_server::auth::code::SignInCode;
use senda_server::mail::{MailConfig, Mailer, SmtpMailer};
use senda_server::sync::records::Language;

use crate::support::smtp_listener::SmtpListener;

async fn send_code(
    listener: &SmtpListener,
    recipient: &str,
    language: Language,
) -> anyhow::Result<()> {
    let config = MailConfig {
        smtp_url: listener.url.clone(),
        sender: "Senda <codes@example.org>".parse().unwrap(),
    };
    let code = SignInCode::try_from("012345".to_owned()).unwrap();
    SmtpMailer::new(config)?
        .send_code(&recipient.to_owned().try_into().unwrap(), language, &code)
        .await
}

#[actix_web::test]
async fn a_code_is_mailed_in_the_requested_language() {
    let mut listener = SmtpListener::start().await;
    for (language, subject, phrase) in [
        (Language::En, "012345 is your Senda code", "10 minutes"),
        (
            Language::Es,
            "012345 es tu código de Senda",
            "próximos 10 minutos",
        ),
        (
            Language::Ca,
            "012345 és el teu codi de Senda",
            "enllaçar el teu telèfon",
        ),
    ] {
        send_code(&listener, "walker@example.org", language)
            .await
            .unwrap();

        let mail = listener.receive_mail().await;
        assert_eq!(
            (mail.recipient.as_str(), mail.subject.as_str()),
            ("walker@example.org", subject)
        );
        assert!(
            mail.body.contains("012345") && mail.body.contains(phrase),
            "{}",
            mail.body
        );
    }
}

#[actix_web::test]
async fn a_refusal_is_reported_without_the_address() {
    let listener = SmtpListener::start().await;

    let error = send_code(&listener, "unknown@example.org", Language::En)
        .await
        .unwrap_err();

    assert_eq!(format!("{error:#}"), "SMTP server replied with status 550");
}

#[actix_web::test]
async fn a_malformed_reply_is_reported_without_the_address() {
    let listener = SmtpListener::start().await;

    let error = send_code(&listener, "malformed@example.org", Language::En)
        .await
        .unwrap_err();

    assert_eq!(format!("{error:#}"), "SMTP server sent a malformed reply");
}
